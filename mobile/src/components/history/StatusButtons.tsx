import { type ReportedStatus, reportedStatusSchema } from '@tidyround/core';
import { LARGE_TARGET, radius, space, TEXT_GROWTH } from '../../styles/metrics';
import { statusLook } from '../../styles/statusLook';
import { themedStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

const QUESTION = 'How does it look now?';

interface StatusButtonsProps {
  value: ReportedStatus | null;
  onChange(status: ReportedStatus): void;
  error?: string;
}

export function StatusButtons({ value, onChange, error }: StatusButtonsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column>
      {error ? <FieldError message={error} /> : <AppText variant="label">{QUESTION}</AppText>}
      <Row role="radiogroup" aria-label={QUESTION} style={styles.buttons}>
        {reportedStatusSchema.options.map(status => {
          const { word, icon, tone, fill } = statusLook[status];
          const chosen = status === value;
          const ink = chosen ? 'background' : tone;
          return (
            <Tappable
              key={status}
              role="radio"
              aria-checked={chosen}
              label={word}
              onPress={() => onChange(status)}
              style={[styles.button, { backgroundColor: colors[chosen ? tone : fill] }]}
            >
              <Glyph icon={icon} tone={ink} size={24} />
              <AppText
                variant="button"
                tone={ink}
                centred
                maxFontSizeMultiplier={TEXT_GROWTH.tight}
                style={styles.word}
              >
                {word}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  buttons: { alignItems: 'stretch' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: LARGE_TARGET,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  word: { fontSize: 14 },
}));
