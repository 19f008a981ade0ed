import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachedFile } from '../../db/attachments/files';
import { Thumbnail } from './Thumbnail';

interface AttachmentGridProps {
  files: AttachedFile[];
  /** Whether the viewer offers "Remove". */
  canRemove?: boolean;
  renderAction?: (file: AttachedFile) => ReactNode;
}

export function AttachmentGrid({ files, canRemove = false, renderAction }: AttachmentGridProps) {
  const navigation = useNavigation();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {files.map((file) => (
        <View key={file.id} className="w-1/2 p-1.5">
          <Thumbnail file={file} onPress={() => navigation.navigate('Viewer', { file, canRemove })} />
          {renderAction?.(file)}
        </View>
      ))}
    </View>
  );
}
