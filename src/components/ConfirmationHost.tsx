import { useTranslation } from 'react-i18next';

import { usePrompts } from '../store/prompts';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, SheetBody } from './Sheet';

/** Renders the pending `confirm` call, if any. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = usePrompts((prompts) => prompts.question);
  if (!confirmation) return null;

  const { title, message, action, cancel = t('common.cancel'), danger, answer } = confirmation;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <SheetBody>
        <AppText tone="muted" className="pb-2">
          {message}
        </AppText>
        <Button label={action} variant={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
        <Button label={cancel} variant="secondary" onPress={() => answer(false)} />
      </SheetBody>
    </Sheet>
  );
}
