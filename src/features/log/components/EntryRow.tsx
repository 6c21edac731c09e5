import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import {
  formatScoreLabel,
  productCategoryAppearances,
} from '../../../components/scoreAppearance';
import { ScoreChip } from '../../../components/ScoreChip';
import { ThemedText } from '../../../components/ThemedText';
import { formatTime } from '../../../domain/diary/dateLabels';
import type { LogEntry } from '../../../domain/diary/diary';
import { formatServings } from '../../../domain/diary/servings';
import { getTimestampTime } from '../../../domain/diary/timestamp';
import { appendIngredientPreview } from '../../../domain/products/unnamedLabel';
import { calculateScore } from '../../../domain/scoring/calculateScore';
import { useRecord } from '../../../hooks/useRecord';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { useDeleteEntry } from '../hooks/useDeleteEntry';

const DELETE_DISTANCE = 120;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteBackground(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.deleteBackground}>
      <Trash size={20} color={colors.trigger} />
      <ThemedText
        variant="secondary"
        weight="semibold"
        color="trigger"
        maxFontSizeMultiplier={1.3}
      >
        Delete
      </ThemedText>
    </View>
  );
}

const renderDeleteBackground = () => <DeleteBackground />;

function formatEntryDetail(entry: LogEntry): string {
  const time = formatTime(getTimestampTime(entry.at));
  return entry.kind === 'ate'
    ? `${time} · ${formatServings(entry.servings)}`
    : time;
}

interface EntryRowProps {
  entry: LogEntry;
  onPress(): void;
}

/** Shows the score and recipe at the time of logging. Swiping left deletes it. */
export function EntryRow({ entry, onPress }: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { diary, products } = useServices().stores;
  const product = useRecord(products.records, entry.productId);
  const recipe = useRecord(diary.recipes, entry.recipeId);
  const deleteEntry = useDeleteEntry();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const hasStrongClogger = useMemo(
    () =>
      recipe?.category === 'skincare' &&
      calculateScore(recipe).strongCloggerCount > 0,
    [recipe],
  );

  function handleDelete(): void {
    if (!deleteEntry(entry)) {
      swipeableRef.current?.close();
    }
  }

  function handlePress(): void {
    // The row follows the pointer, so the end of a swipe can arrive as a press.
    if (!isSwipingRef.current) {
      onPress();
    }
  }

  const detail = formatEntryDetail(entry);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleDelete}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        title={product?.name ?? 'Unknown product'}
        subtitle={product ? appendIngredientPreview(detail, product) : detail}
        decoration={
          <IconTile
            icon={productCategoryAppearances[recipe?.category ?? 'food'].icon}
          />
        }
        trailing={
          <ScoreChip
            score={entry.scoreAtLog}
            hasStrongClogger={hasStrongClogger}
          />
        }
        accessibilityDetail={formatScoreLabel(
          entry.scoreAtLog,
          hasStrongClogger,
        )}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={handlePress}
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { backgroundColor: colors.surface },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.triggerTint,
  },
}));
