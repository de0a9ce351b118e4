import { StyleSheet } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import { StepIndicator } from '@/components/StepIndicator';

const STEP_COUNT = 3;

export function OnboardingHeader({ step, onBack }: { step: number; onBack: () => void }) {
  return (
    <ScreenHeader navigation="back" onNavigate={onBack}>
      <StepIndicator step={step} stepCount={STEP_COUNT} style={styles.steps} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  // The margin balances the back button, which centres the steps on the screen.
  steps: { width: 108, alignSelf: 'center', marginRight: 40 },
});
