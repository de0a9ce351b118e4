import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

interface PromptListProps {
  prompts: string[];
  onSelect: (prompt: string) => void;
}

export function PromptList({ prompts, onSelect }: PromptListProps) {
  return (
    <ListGroup>
      {prompts.map((prompt) => (
        <ListRow
          key={prompt}
          testID="suggested-prompt"
          title={prompt}
          titleVariant="subtitle"
          accessory={<Icon icon={ArrowUpRight} size={18} color="linkForeground" />}
          onPress={() => onSelect(prompt)}
        />
      ))}
    </ListGroup>
  );
}
