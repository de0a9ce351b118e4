import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnswerClaim } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { formatPosition, openPosition } from '@/features/search/position';
import { getHitSlop, spacing } from '@/theme';

import { CITATION_BADGE_SIZE, CitationBadge } from './CitationBadge';
import type { Source } from './sources';

interface AnswerTextProps {
  claims: AnswerClaim[];
  sources: Source[];
}

function groupParagraphs(claims: AnswerClaim[]): AnswerClaim[][] {
  const paragraphs: AnswerClaim[][] = [];
  for (const claim of claims) {
    if (claim.startsParagraph || paragraphs.length === 0) paragraphs.push([]);
    paragraphs.at(-1)?.push(claim);
  }
  return paragraphs;
}

/** The claims, the first in bold, each followed by links to the positions that it cites. */
export function AnswerText({ claims, sources }: AnswerTextProps) {
  return (
    <View testID="answer-text" style={styles.paragraphs}>
      {groupParagraphs(claims).map((paragraph) => (
        <AppText key={paragraph[0]?.text} variant="bodyLarge">
          {paragraph.map((claim) => (
            <Fragment key={claim.text}>
              <AppText
                variant="bodyLarge"
                color="foregroundStrong"
                weight={claim === claims[0] ? 'bold' : 'regular'}
              >
                {claim.text}
              </AppText>
              {claim.citationNumbers.map((number) => (
                <CitationLink
                  key={number}
                  source={sources.find(({ citation }) => citation?.number === number)}
                />
              ))}{' '}
            </Fragment>
          ))}
        </AppText>
      ))}
    </View>
  );
}

function CitationLink({ source }: { source: Source | undefined }) {
  if (!source?.citation) return null;
  const { card, citation } = source;
  return (
    <Touchable
      role="link"
      aria-label={`Source ${citation.number}: ${card.title}, ${formatPosition(card.type, citation)}`}
      hitSlop={getHitSlop(CITATION_BADGE_SIZE)}
      onPress={() => openPosition(card.id, citation)}
      style={styles.link}
    >
      <CitationBadge number={citation.number} type={card.type} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingHorizontal: 2, paddingBottom: 2 },
  link: { paddingLeft: spacing.xs },
});
