import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useAccessPicker } from '../hooks/useLibraryMutations';
import { PermissionGate } from './PermissionGate';

/** Renders `children` once photos can be read, under "Choose more" if access is limited. */
export function LibraryPermissionGate({ children }: PropsWithChildren): ReactNode {
  const accessPicker = useAccessPicker();
  return (
    <PermissionGate
      adapterName="photoLibrary"
      texts={strings.library.permission}
      requestIcon={Images}
      deniedIcon={ImageOff}
      limitedAccessNotice={
        <View style={styles.notice}>
          <Banner
            icon={Images}
            message={strings.library.limitedAccess}
            action={{ label: strings.library.chooseMore, onPress: accessPicker.mutate }}
          />
        </View>
      }
    >
      {children}
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
