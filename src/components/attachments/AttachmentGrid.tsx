import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachedFile } from '../../db/attachments/files';
import { Thumbnail } from './Thumbnail';

const KIND_ORDER: AttachedFile['kind'][] = ['receipt', 'meter', 'document', 'other'];

interface AttachmentGridProps {
  files: AttachedFile[];
  /** Whether the viewer offers "Remove". */
  canRemove?: boolean;
  renderAction?: (file: AttachedFile) => ReactNode;
}

export function AttachmentGrid({ files, canRemove = false, renderAction }: AttachmentGridProps) {
  const navigation = useNavigation();
  const sortedFiles = sortBy(files, [(file) => KIND_ORDER.indexOf(file.kind)]);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {sortedFiles.map((file) => (
        <View key={file.id} className="w-1/2 p-1.5">
          <Thumbnail file={file} onPress={() => navigation.navigate('Viewer', { file, canRemove })} />
          {renderAction?.(file)}
        </View>
      ))}
    </View>
  );
}
