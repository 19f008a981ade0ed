import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { AttachedFile } from '../../db/attachments/files';
import { isPdf, useFileUri } from '../../hooks/useAttachments';
import { useSyncStatus } from '../../store/syncStatus';
import { getAttachmentTitle } from '../../utils/attachments';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

function Preview({ file }: { file: AttachedFile }) {
  const { t } = useTranslation();
  const { data: uri, isError } = useFileUri(file, 'preview');
  if (isPdf(file)) return <Icon name="file-pdf" tone="amber" size={36} />;
  if (uri)
    return (
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode="cover"
        resizeMethod="resize"
        className="h-full w-full"
      />
    );
  if (!isError) return <Spinner />;
  return (
    <>
      <Icon name="cloud-download-alt" size={22} />
      <AppText variant="caption" tone="muted" className="text-center">
        {t('photos.notDownloaded')}
      </AppText>
    </>
  );
}

interface ThumbnailProps {
  file: AttachedFile;
  onPress: () => void;
  hasCaption?: boolean;
}

export function Thumbnail({ file, onPress, hasCaption = true }: ThumbnailProps) {
  const { t } = useTranslation();
  const uploadFraction = useSyncStatus((status) => status.uploads[file.id]);
  const title = getAttachmentTitle(file);
  return (
    <Touchable
      aria-label={t('photos.open', { title })}
      onPress={onPress}
      className="overflow-hidden rounded-input border border-line bg-surface"
    >
      <View className="h-28 items-center justify-center gap-1 bg-well">
        <Preview file={file} />
      </View>
      {hasCaption && (
        <View className="gap-1.5 px-2.5 py-2">
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          {uploadFraction !== undefined && (
            <ProgressBar label={t('photos.uploading')} fraction={uploadFraction} color="blue" />
          )}
        </View>
      )}
    </Touchable>
  );
}
