import Highlighter from 'lucide-react-native/icons/highlighter';
import { use } from 'react';

import { IconButton } from '@/components/IconButton';
import { findPassageHighlight, SegmentHighlightsContext } from '@/features/reading/HighlightScope';

/** Saves `text` as a highlight of the enclosing HighlightScope, or opens the saved one. */
export function HighlightButton({ text }: { text: string }) {
  const scope = use(SegmentHighlightsContext);
  if (!scope) return null;
  const isSaved = !!findPassageHighlight(scope.highlights, text);
  return (
    <IconButton
      icon={Highlighter}
      label={isSaved ? 'Open highlight' : 'Save to Highlights'}
      variant={isSaved ? 'primary' : 'plain'}
      size={32}
      onPress={() => scope.highlightPassage(text)}
    />
  );
}
