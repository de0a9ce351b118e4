import { Fragment } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { AnswerClaim } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';

import { CitationLink } from './CitationLink';
import type { Source } from './sources';

/** Inside a single-line text, keeps a citation on the line of its claim's last word. */
const WORD_JOINER = '\u2060';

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
  const paragraphs = groupParagraphs(claims);

  function renderCitation(number: number) {
    const { card, citation } = sources.find((source) => source.citation?.number === number) ?? {};
    if (!card || !citation) return null;
    return (
      <Text key={number} numberOfLines={1}>
        {WORD_JOINER}
        <CitationLink card={card} citation={citation} />
      </Text>
    );
  }

  return (
    <View testID="answer-text" style={styles.paragraphs}>
      {paragraphs.map((paragraph, index) => (
        <View key={paragraph[0]?.text} style={styles.paragraph}>
          {index > 0 && (
            <AppText variant="overline" color="linkForeground">
              {index === 1 ? 'In more depth' : 'Deeper still'}
            </AppText>
          )}
          <AppText variant="bodyLarge">
            {paragraph.map((claim) => (
              <Fragment key={claim.text}>
                <AppText
                  variant="bodyLarge"
                  color="foregroundStrong"
                  weight={claim === claims[0] ? 'bold' : 'regular'}
                >
                  {claim.text}
                </AppText>
                {claim.citationNumbers.map(renderCitation)}{' '}
              </Fragment>
            ))}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.lg, paddingHorizontal: 2, paddingBottom: 2 },
  paragraph: { gap: spacing.xs },
});
