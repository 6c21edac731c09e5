import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { ThemedText } from './ThemedText';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a menu or of Settings. */
export function ActionRow({
  icon,
  title,
  subtitle,
  isDestructive = false,
  isLoading = false,
  trailing,
  onPress,
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const chevron = onPress && !isDestructive && (
    <ChevronRight size={18} color={colors.mutedText} />
  );
  return (
    <ListRow
      title={title}
      titleContent={
        <ThemedText color={isDestructive ? 'trigger' : 'text'}>
          {title}
        </ThemedText>
      }
      subtitle={subtitle}
      leading={
        <IconTile
          icon={icon}
          tone={isDestructive ? 'trigger' : 'accent'}
          isSmall
        />
      }
      trailing={
        isLoading ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          (trailing ?? chevron)
        )
      }
      onPress={isLoading ? undefined : onPress}
    />
  );
}
