import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import type { SearchPassage, SearchResult } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentRow } from '@/components/ContentRow';
import { Icon } from '@/components/Icon';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { openItem } from '@/features/navigation/openItem';
import { formatItemLength, joinDetails } from '@/formatting';
import { createThemedStyles, spacing } from '@/theme';

import { formatPosition, hasTimestamp, openPosition } from './position';

interface SearchResultCardProps {
  result: SearchResult;
  onOpen: () => void;
}

/** The title opens the item; the passage opens it at the passage's position. */
export function SearchResultCard({ result, onOpen }: SearchResultCardProps) {
  const styles = useStyles();
  const { passage } = result;
  return (
    <SurfaceCard isCompact testID="search-result" style={styles.card}>
      <ContentRow
        item={result}
        detail={joinDetails(formatItemLength(result), result.creator)}
        onPress={() => {
          onOpen();
          openItem(result.id);
        }}
      />
      {passage && (
        <Touchable
          testID="search-passage"
          style={styles.passage}
          onPress={() => {
            onOpen();
            openPosition(result.id, passage);
          }}
        >
          <PassageText passage={passage} />
          <View style={styles.position}>
            <Icon
              icon={hasTimestamp(passage) ? Play : ArrowRight}
              isFilled={hasTimestamp(passage)}
              size={13}
              color="linkForeground"
            />
            <AppText
              variant="bodySmall"
              weight="bold"
              color="linkForeground"
              numberOfLines={1}
              style={styles.positionLabel}
            >
              {formatPosition(result.type, passage)}
            </AppText>
          </View>
        </Touchable>
      )}
    </SurfaceCard>
  );
}

function PassageText({ passage }: { passage: SearchPassage }) {
  const styles = useStyles();
  return (
    <AppText>
      {passage.spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText
            key={index}
            testID="search-match"
            weight="bold"
            color="foregroundStrong"
            style={styles.match}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 2 },
  passage: {
    gap: 6,
    paddingVertical: spacing.gap,
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  match: { backgroundColor: colors.highlightBackground },
  position: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  positionLabel: { flex: 1 },
}));
