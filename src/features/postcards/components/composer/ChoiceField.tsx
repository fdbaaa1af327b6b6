import { useField, useFormikContext } from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { Icon } from '@/shared/components/Icon';
import { OptionSearchSheet } from '@/shared/components/OptionSearchSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { type Choice, searchChoices } from '../../utils/choices';

const texts = strings.postcards.recipient;

interface ChoiceFieldProps {
  name: string;
  label: string;
  choices: Choice[];
  onChange: (value: string) => void;
}

/** A field of the enclosing Formik form that opens a searchable list. */
export function ChoiceField({ name, label, choices, onChange }: ChoiceFieldProps): ReactNode {
  const styles = useStyles();
  const [{ value }, meta] = useField<string>(name);
  const error = useFormikContext().submitCount > 0 ? meta.error : undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === value);
  const valueText = selectedChoice?.name ?? texts.choose;

  function selectValue(selectedValue: string): void {
    if (selectedValue !== value) onChange(selectedValue);
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <Text color={selectedChoice ? 'textPrimary' : 'textSecondary'} style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <OptionSearchSheet
          title={label}
          searchLabel={texts.search}
          searchOptions={(query) => searchChoices(choices, query)}
          getValue={(choice) => choice.value}
          getRowTexts={(choice) => ({ label: choice.name })}
          emptyState={
            <EmptyState icon={Search} title={texts.noMatchTitle} message={texts.noMatchMessage} />
          }
          selectedValue={value}
          onSelect={selectValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1, fontSize: 16 },
}));
