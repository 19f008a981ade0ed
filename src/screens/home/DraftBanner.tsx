import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDiscardStoredDraft, useStoredDraft } from '../../hooks/useRefuelDraft';
import { hasUnsavedInput } from '../../services/refuels/drafts';
import { confirm } from '../../store/prompts';
import { DECIMAL_MARK } from '../../utils/numbers';

/** Offers a draft whose form closed without saving or discarding it, for example after a render error. */
export function DraftBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useStoredDraft();
  const discardDraft = useDiscardStoredDraft();
  if (!draft || !hasUnsavedInput(draft, DECIMAL_MARK)) return null;

  const openDraft = () => navigation.navigate('Refuel', { draft });
  const confirmDiscard = () =>
    confirm(
      { ...t('common.leave', { returnObjects: true }), cancel: t('common.cancel'), danger: true },
      discardDraft.mutate,
    );
  return (
    <Banner icon="pen" tint="amber" {...t('home.draft', { returnObjects: true })}>
      <Button label={t('common.continue')} onPress={openDraft} className="grow" />
      <Button variant="danger" label={t('sync.discard')} onPress={confirmDiscard} className="grow" />
    </Banner>
  );
}
