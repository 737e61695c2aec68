import { focusManager } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

import { LAST_CODE_URL } from '../backendUrls';
import type { DevEnvironment } from '../devEnvironment';
import { ScenarioChoice } from './ScenarioChoice';

async function describeLastCode(): Promise<string> {
  try {
    const { data } = await axios.get<{ email: string; code: string } | null>(LAST_CODE_URL);
    return data ? `${data.code} for ${data.email}` : 'None has been sent yet';
  } catch {
    return 'Not reachable from here. See the output of npm run dev.';
  }
}

export function AccountSection({ services, scenarioStore }: DevEnvironment): ReactElement {
  const [lastCodeText, setLastCodeText] = useState('Loading');
  const [expiryResult, setExpiryResult] = useState('');
  useEffect(() => void describeLastCode().then(setLastCodeText), []);

  async function expirePro(): Promise<void> {
    try {
      await services.billing.expireEntitlement();
      // The app refetches the entitlement as it does on returning to the foreground.
      focusManager.onFocus();
      setExpiryResult('This account no longer has Pro.');
    } catch {
      setExpiryResult('Sign in and go online first.');
    }
  }

  return (
    <Card icon="account" title="Account and billing">
      <View>
        <AppText variant="caption">Last sign-in code</AppText>
        <AppText selectable>{lastCodeText}</AppText>
      </View>
      <ScenarioChoice
        store={scenarioStore}
        field="purchaseOutcome"
        title="Purchase"
        valuesByLabel={{
          Succeeds: 'succeed',
          Cancelled: 'cancel',
          Refused: 'refuse',
          Slow: 'delay',
        }}
      />
      <Button variant="secondary" label="Expire Pro" onPress={() => void expirePro()} />
      {expiryResult !== '' && <AppText variant="secondary">{expiryResult}</AppText>}
    </Card>
  );
}
