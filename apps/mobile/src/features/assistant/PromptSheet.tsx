import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { FormInput } from '@/components/FormInput';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';

import { MAX_QUESTION_LENGTH } from './assistantApi';
import { PromptList } from './PromptList';

interface PromptSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  description: string;
  options: string[];
  inputLabel: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

/** Lets the user pick one of `options` or type a text. The draft outlasts closing the sheet. */
export function PromptSheet(props: PromptSheetProps) {
  const { isOpen, onClose, options, inputLabel } = props;
  const [draft, setDraft] = useState('');

  function submitText(text: string) {
    if (!text) return;
    setDraft('');
    onClose();
    props.onSubmit(text);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={props.title}>
      <AppText>{props.description}</AppText>
      {options.length > 0 && <PromptList prompts={options} onSelect={submitText} />}
      <FormInput
        isLabelHidden
        label={inputLabel}
        placeholder={inputLabel}
        returnKeyType="send"
        maxLength={MAX_QUESTION_LENGTH}
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={() => submitText(draft.trim())}
        trailing={
          <IconButton
            icon={ArrowUp}
            label={props.submitLabel}
            variant="primary"
            disabled={!draft.trim()}
            onPress={() => submitText(draft.trim())}
          />
        }
      />
    </Sheet>
  );
}
