import type { ReactNode } from 'react';

import { ListSection } from '@/shared/components/ListSection';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';

import { WebLinkRow } from '../components/WebLinkRow';
import { CREDIT_SECTIONS } from '../credits';

export function CreditsScreen(): ReactNode {
  const texts = strings.settings.credits;
  return (
    <Screen isScrollable header={<NavigationBar title={texts.title} />}>
      <Text color="textSecondary">{texts.message}</Text>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <ListSection key={title} title={title}>
          {credits.map(({ name, usage, license, url }) => (
            <WebLinkRow
              key={name}
              label={name}
              description={texts.description(usage, license)}
              url={url}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
