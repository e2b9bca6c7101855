import { radius, space, TEXT_GROWTH } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import type { ChoiceProps } from './RadioList';
import { Tappable } from './Tappable';

/** Two or three choices that share one pill. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText
              variant="button"
              tone={chosen ? 'onPrimary' : 'textSecondary'}
              centred
              maxFontSizeMultiplier={TEXT_GROWTH.tight}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    alignItems: 'stretch',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.primary },
}));
