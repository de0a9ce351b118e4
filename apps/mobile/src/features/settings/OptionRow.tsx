import { useState } from 'react';

import type { LucideIcon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { SettingsRow } from '@/components/SettingsRow';
import type { Tone } from '@/theme';

interface OptionRowProps<Value> {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens a sheet with the others. */
export function OptionRow<Value>({ icon, tone, label, ...choice }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        tone={tone}
        label={label}
        value={choice.options.find((option) => option.value === choice.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choice} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
