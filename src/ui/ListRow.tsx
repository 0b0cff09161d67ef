import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { MaxFontScaleContext, Text } from './Text';
import { createStyles, layout, SPACE, TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';

/** A row shares its width between columns, where larger text would break inside words. */
const MAX_FONT_SCALE = 1.4;

interface RowFrameProps {
  onPress?: () => void;
  accessibleName?: string;
  children: ReactNode;
}

export function RowFrame({ onPress, accessibleName, children }: RowFrameProps) {
  const styles = useStyles();
  const content = (
    <MaxFontScaleContext value={Math.min(use(MaxFontScaleContext), MAX_FONT_SCALE)}>
      {children}
    </MaxFontScaleContext>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable blocksRepeatTap aria-label={accessibleName} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface ListRowProps extends Omit<RowFrameProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, leading, trailing, ...props }: ListRowProps) {
  return (
    <RowFrame {...props}>
      {icon ? <Icon name={icon} color="textMuted" /> : leading}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </RowFrame>
  );
}

interface ActionRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  onPress: () => void;
  /** Makes the row inert, and replaces `subtitle`. */
  disabledReason?: string;
}

export function ActionRow({ subtitle, disabledReason, onPress, ...props }: ActionRowProps) {
  if (disabledReason !== undefined)
    return <ListRow {...props} icon="info" subtitle={disabledReason} />;
  return (
    <ListRow
      {...props}
      subtitle={subtitle}
      accessibleName={props.title}
      trailing={<Icon name="forward" color="textMuted" />}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: TARGET_SIZE + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
