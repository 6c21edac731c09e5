import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { TagLabel } from '../../../components/TagLabel';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import type { Plan } from '../../../domain/subscription/entitlement';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useTheme } from '../../../theme/useTheme';
import { formatPlanDetail, formatPrice } from '../formatPlan';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({
  plan,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText } = useLayoutConstraints();
  const isYearly = plan.id === 'yearly';
  const title = isYearly ? 'Yearly' : 'Monthly';
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      label={[
        title,
        isYearly && 'Best value',
        formatPrice(plan),
        formatPlanDetail(plan),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ListRow
        title={isLargeText ? `${title} · ${formatPrice(plan)}` : title}
        subtitle={formatPlanDetail(plan)}
        tag={isYearly && <TagLabel label="Best value" tone="accent" />}
        leading={
          <Icon
            size={24}
            color={isSelected ? colors.accent : colors.mutedText}
          />
        }
        trailing={
          !isLargeText && (
            <ThemedText weight="semibold" isNumeric>
              {formatPrice(plan)}
            </ThemedText>
          )
        }
      />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: 0, borderWidth: 2, borderColor: colors.accent },
}));
