import { Text } from './Text.js';

export function HeaderTitle({ title, subtitle }) {
  return (
    <>
      <Text variant="rowTitle" role="heading" numberOfLines={1}>
        {title}
      </Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
