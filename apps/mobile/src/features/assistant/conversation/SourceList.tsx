import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { ContentRow } from '@/components/ContentRow';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { openItem } from '@/features/navigation/openItem';
import { formatPosition, hasTimestamp, openPosition } from '@/features/search/position';
import { formatItemLength, joinDetails } from '@/formatting';
import { createThemedStyles, radii } from '@/theme';

import { CITATION_BADGE_SIZE, CitationBadge } from './CitationBadge';
import type { Source } from './sources';

export function SourceList({ sources }: { sources: Source[] }) {
  return (
    <ListGroup>
      {sources.map((source) => (
        <SourceRow key={source.citation?.number ?? source.card.id} {...source} />
      ))}
    </ListGroup>
  );
}

function SourceRow({ card, citation }: Source) {
  const styles = useStyles();
  const startsPlayback = citation !== undefined && hasTimestamp(citation);
  return (
    <ContentRow
      testID="source-row"
      item={card}
      detail={
        citation
          ? formatPosition(card.type, citation)
          : joinDetails('Related', formatItemLength(card))
      }
      leading={
        <View style={styles.number}>
          {citation && <CitationBadge number={citation.number} type={card.type} />}
        </View>
      }
      accessory={
        <View style={styles.action}>
          <Icon icon={startsPlayback ? Play : ArrowRight} isFilled={startsPlayback} size={14} />
        </View>
      }
      onPress={() => (citation ? openPosition(card.id, citation) : openItem(card.id))}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: { minWidth: CITATION_BADGE_SIZE },
  action: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
}));
