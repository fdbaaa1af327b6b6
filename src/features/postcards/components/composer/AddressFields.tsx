import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostcardContent } from '@/lib/postcards/types';
import { FormTextField } from '@/shared/components/FormTextField';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useCountryRules } from '../../hooks/useAddressRules';
import { useInputFocus } from '../../hooks/useInputFocus';
import { MAX_POSTAL_CODE_LENGTH } from '../../schema';
import type { AddressRules, RegionRules } from '../../types';
import { listCountryChoices, listRegionChoices } from '../../utils/choices';
import { applyPostalCodeMask, isNumericMask } from '../../utils/postalCodes';
import { ChoiceField } from './ChoiceField';

const texts = strings.postcards.recipient;
const PROPER_NOUN_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

function getRegionLabel({ label, isRequired }: RegionRules): string {
  return isRequired ? label : texts.optionalLabel(label);
}

interface AddressFieldsProps {
  countries: AddressRules[];
}

/** The fields that addresses have in the chosen country. */
export function AddressFields({ countries }: AddressFieldsProps): ReactNode {
  const { values, setValues, setFieldValue } = useFormikContext<PostcardContent>();
  const { cityLabel = texts.city, region, postalCode } = useCountryRules(values.countryCode) ?? {};
  const isRegionFreeText = region?.choices.length === 0;
  const getInputProps = useInputFocus([
    'recipientName',
    'line1',
    'line2',
    'city',
    ...(isRegionFreeText ? ['region'] : []),
    ...(postalCode ? ['postalCode'] : []),
  ]);

  return (
    <View style={styles.fields}>
      <FormTextField
        {...getInputProps('recipientName')}
        {...PROPER_NOUN_PROPS}
        label={texts.name}
      />
      <ChoiceField
        name="countryCode"
        label={texts.country}
        choices={listCountryChoices(countries)}
        onChange={(countryCode) => void setValues({ ...values, countryCode, region: '' })}
      />
      <FormTextField {...getInputProps('line1')} {...PROPER_NOUN_PROPS} label={texts.line1} />
      <FormTextField
        {...getInputProps('line2')}
        {...PROPER_NOUN_PROPS}
        label={texts.optionalLabel(texts.line2)}
      />
      <FormTextField {...getInputProps('city')} {...PROPER_NOUN_PROPS} label={cityLabel} />
      <View style={styles.row}>
        {region && (
          <View style={styles.column}>
            {isRegionFreeText ? (
              <FormTextField
                {...getInputProps('region')}
                {...PROPER_NOUN_PROPS}
                label={getRegionLabel(region)}
              />
            ) : (
              <ChoiceField
                name="region"
                label={getRegionLabel(region)}
                choices={listRegionChoices(region)}
                onChange={(value) => void setFieldValue('region', value)}
              />
            )}
          </View>
        )}
        {postalCode && (
          <View style={styles.column}>
            <FormTextField
              {...getInputProps('postalCode')}
              label={postalCode.label}
              placeholder={texts.example(postalCode.examples[0] ?? '')}
              keyboardType={isNumericMask(postalCode.mask) ? 'number-pad' : 'default'}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_POSTAL_CODE_LENGTH}
              onChangeText={(text) =>
                void setFieldValue('postalCode', applyPostalCodeMask(text, postalCode.mask))
              }
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
