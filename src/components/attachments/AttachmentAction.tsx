import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface AttachmentActionProps {
  icon: string;
  label: string;
  /** The slot or file that the action applies to. It completes the accessible name. */
  targetName: string;
  onPress: () => unknown;
  tone?: Tone;
}

export function AttachmentAction({
  icon,
  label,
  targetName,
  onPress,
  tone = 'amber',
}: AttachmentActionProps) {
  return (
    <Touchable
      aria-label={`${label}: ${targetName}`}
      onPress={() => onPress()}
      className="grow items-center justify-center gap-1 px-1 py-2"
    >
      <Icon name={icon} tone={tone} size={18} />
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}
