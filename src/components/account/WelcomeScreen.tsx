import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/account/BrandMark';
import { EmailForm } from '@/components/account/EmailForm';
import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { useSkipSignIn } from '@/lib/hooks/account/useSessionMutations';
import { LANGUAGES } from '@/lib/i18n/messageTypes';

export function WelcomeScreen(): ReactElement {
  const { formatMessage, language } = useLocalizer();
  const hasCompletedWelcome = usePreferences((state) => state.hasCompletedWelcome);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const skipSignIn = useSkipSignIn();
  if (hasCompletedWelcome) return <Redirect href="/garage" />;

  const footer = (
    <>
      <RequestErrorBanner error={skipSignIn.error} />
      <EmailForm
        onCodeSent={(email) => router.navigate({ pathname: '/sign-in-code', params: { email } })}
      />
      <Button
        variant="text"
        label={formatMessage('account.welcome.skip')}
        onPress={skipSignIn.mutate}
      />
    </>
  );
  return (
    <Screen variant="plain" footer={footer}>
      <View style={styles.header}>
        <BrandMark />
        <FilterChips
          layout="wrap"
          accessibilityLabel={formatMessage('settings.language.title')}
          options={LANGUAGES.map((value) => ({
            value,
            label: formatMessage(`settings.language.names.${value}`),
          }))}
          selectedValue={language}
          onSelect={(value) => updatePreferences({ language: value })}
        />
      </View>
      <Hero bodyStyle="sedan" artworkWidth="94%" style={styles.hero} />
      <View style={styles.introduction}>
        <AppText variant="title">{formatMessage('account.welcome.title')}</AppText>
        <AppText tone="neutral">{formatMessage('account.welcome.message')}</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  hero: { flexGrow: 2, justifyContent: 'center' },
  introduction: { flexGrow: 1, gap: spacing.gap },
});
