import { z } from 'zod';

import { strings } from '@/shared/constants/strings';
import { createTextSchema } from '@/shared/utils/validation';

import type { AddressRules, ComposerStep, PostalCodeRules, RegionRules } from './types';
import { cardGeometry } from './utils/cardGeometry';
import { normalizeMessage } from './utils/cardText';
import { normalizePostalCode } from './utils/postalCodes';

export const MAX_MESSAGE_LENGTH = 350;
export const MAX_POSTAL_CODE_LENGTH = 20;
const MAX_NAME_LENGTH = 60;
const MAX_ADDRESS_LINE_LENGTH = 80;

const texts = strings.postcards.recipient;

/** Clears a field that the chosen country does not use. */
const unusedFieldSchema = z.string().overwrite(() => '');

const messageSchema = z.object({
  message: createTextSchema(MAX_MESSAGE_LENGTH)
    .overwrite(normalizeMessage)
    .refine(
      (message) => message.split('\n').length <= cardGeometry.maxMessageLineCount,
      strings.postcards.message.tooManyLines(cardGeometry.maxMessageLineCount),
    ),
});

function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

function createRegionSchema({ label, isRequired }: RegionRules): z.ZodString {
  return createLineSchema(MAX_NAME_LENGTH).min(isRequired ? 1 : 0, texts.required(label));
}

function createPostalCodeSchema(countryCode: string, rules: PostalCodeRules): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(1, texts.required(rules.label))
    .transform((text) => normalizePostalCode(text, countryCode, rules))
    .pipe(z.string(texts.postalCodeInvalid(rules.label, rules.examples[0] ?? '')));
}

function createRecipientSchema(rules: AddressRules | undefined): z.ZodType<object> {
  const cityLabel = rules?.cityLabel ?? texts.city;
  return z.object({
    recipientName: createLineSchema(MAX_NAME_LENGTH).min(1, texts.nameRequired),
    countryCode: z.string().refine(() => rules !== undefined, texts.countryRequired),
    line1: createLineSchema(MAX_ADDRESS_LINE_LENGTH).min(1, texts.line1Required),
    line2: createLineSchema(MAX_ADDRESS_LINE_LENGTH),
    city: createLineSchema(MAX_NAME_LENGTH).min(1, texts.required(cityLabel)),
    region: rules?.region ? createRegionSchema(rules.region) : unusedFieldSchema,
    postalCode: rules?.postalCode
      ? createPostalCodeSchema(rules.countryCode, rules.postalCode)
      : unusedFieldSchema,
  });
}

/** Returns the schema of the fields that `step` edits. `rules` are those of the chosen country. */
export function createStepSchema(step: ComposerStep, rules?: AddressRules): z.ZodType<object> {
  if (step === 'message') return messageSchema;
  if (step === 'recipient') return createRecipientSchema(rules);
  return z.object({});
}
