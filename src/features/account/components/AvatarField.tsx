import { Image } from 'expo-image';
import { useField, useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SinglePhotoSheet } from '@/features/library';
import { useUser } from '@/lib/session/hooks';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import type { ProfileFormValues } from '../types';

const AVATAR_SIZE = 112;

/** Edits `avatarUri` of the enclosing profile form. */
export function AvatarField(): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const displayName = useFormikContext<ProfileFormValues>().values.displayName.trim();
  const [{ value: avatarUri }, , { setValue }] =
    useField<ProfileFormValues['avatarUri']>('avatarUri');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const avatarUrl = avatarUri === undefined ? user.avatarUrl : null;
  const hasPhoto = Boolean(avatarUri ?? avatarUrl);
  const texts = strings.account.avatar;

  function selectPhoto(uri: string): void {
    void setValue(uri);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={hasPhoto ? texts.change : texts.add}
        onPress={() => setIsSheetOpen(true)}
      >
        <Avatar user={{ displayName, avatarUrl }} size={AVATAR_SIZE} />
        <View style={[StyleSheet.absoluteFill, styles.preview]}>
          {!hasPhoto && !displayName && <Icon icon={UserRound} size={48} color="textSecondary" />}
          {avatarUri ? <Image source={{ uri: avatarUri }} style={StyleSheet.absoluteFill} /> : null}
        </View>
        <View style={styles.badge}>
          <Icon icon={Camera} size={18} color="onPrimary" />
        </View>
      </Touchable>
      <View style={styles.footer}>
        {hasPhoto ? (
          <Button variant="link" label={texts.remove} onPress={() => void setValue(null)} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {texts.optional}
          </Text>
        )}
      </View>
      {isSheetOpen && (
        <SinglePhotoSheet
          title={texts.title}
          onSelect={selectPhoto}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { alignItems: 'center', paddingTop: spacing.sm },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  footer: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
