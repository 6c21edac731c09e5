import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { RowSeparator } from '../../../components/RowGroup';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import { findNearMatch } from '../../../domain/ingredients/suggestIngredients';
import { LAST_FULL_WEIGHT_POSITION } from '../../../domain/scoring/createIngredientFlag';
import type {
  AnalyzedIngredient,
  ProductCategory,
} from '../../../domain/scoring/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import type { IngredientStatus } from '../ingredientStatus';
import { IngredientLine } from './IngredientLine';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DraftIngredientRowProps {
  ingredient: AnalyzedIngredient;
  status: IngredientStatus;
  category: ProductCategory;
  isDragging: boolean;
  onDragStart(): void;
  onMove(offset: -1 | 1): void;
  onEdit(): void;
  onReplace(text: string): void;
  onDelete(): void;
}

export function DraftIngredientRow({
  ingredient,
  status,
  category,
  isDragging,
  onDragStart,
  onMove,
  onEdit,
  onReplace,
  onDelete,
}: DraftIngredientRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, position } = ingredient;
  const nearMatch = useMemo(
    () => findNearMatch(text, category),
    [text, category],
  );
  const nearMatchLabel = nearMatch && `Did you mean ${nearMatch}?`;

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <View>
      {position === LAST_FULL_WEIGHT_POSITION + 1 && (
        <ThemedText
          variant="caption"
          color="mutedText"
          isCentered
          style={[styles.weightNote, isDragging && styles.hidden]}
        >
          Ingredients below count at half weight
        </ThemedText>
      )}
      <View style={isDragging && styles.lifted}>
        <View style={styles.row}>
          <TouchTarget
            label={`${position}. ${text}, ${status.text}`}
            accessibilityHint="Edits this ingredient"
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={handleAction}
            onPress={onEdit}
            onLongPress={onDragStart}
            style={styles.main}
          >
            <IngredientLine ingredient={ingredient} status={status} />
          </TouchTarget>
          <IconButton
            icon={Trash}
            label={`Delete ${text}`}
            variant="plain"
            onPress={onDelete}
          />
          {/* Screen readers use the row's move actions instead. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID={`drag-handle-${position}`}
            onPressIn={onDragStart}
            style={styles.handle}
          >
            <GripVertical size={20} color={colors.mutedText} />
          </Pressable>
        </View>
        {nearMatch && nearMatchLabel && (
          <TouchTarget
            label={nearMatchLabel}
            onPress={() => onReplace(nearMatch)}
            style={styles.nearMatchTarget}
          >
            <ThemedText
              variant="secondary"
              weight="semibold"
              color="accent"
              style={styles.nearMatch}
            >
              {nearMatchLabel}
            </ThemedText>
          </TouchTarget>
        )}
      </View>
      {position !== LAST_FULL_WEIGHT_POSITION && <RowSeparator />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  weightNote: { padding: 6, backgroundColor: colors.fill },
  hidden: { opacity: 0 },
  lifted: {
    borderRadius: radii.tile,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  nearMatchTarget: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: 44,
    paddingRight: spacing.lg,
  },
  nearMatch: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
}));
