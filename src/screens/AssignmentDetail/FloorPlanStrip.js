import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconText } from '../../components/IconText.js';
import { ItemCard } from '../../components/ItemCard.js';
import { PlanThumbnail } from '../../components/PlanThumbnail.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../domain/text.js';
import { createStylesHook } from '../../styles/theme.js';
import { SPACING } from '../../styles/tokens.js';

const THUMBNAIL_WIDTH = 148;
const THUMBNAIL_HEIGHT = 92;
const MAX_THUMBNAIL_PIN_COUNT = 30;

function FloorPlanCard({ floorPlan, observations }) {
  const styles = useStyles();
  const navigation = useNavigation();
  // At its base width, a large font scale would break "observations" in the middle of the word.
  const width = Math.round(THUMBNAIL_WIDTH * Math.max(1, useWindowDimensions().fontScale));
  const { id: floorPlanId, assignmentId, levelLabel, localPath } = floorPlan;
  const pins = observations.filter(({ pinX }) => pinX !== null).slice(0, MAX_THUMBNAIL_PIN_COUNT);
  const countText =
    observations.length === 0 ? 'No observations' : formatCount(observations.length, 'observation');
  return (
    <Card
      label={`${levelLabel} plan, ${countText}${localPath ? '' : ', not downloaded'}`}
      onPress={() => navigation.navigate('FloorPlan', { assignmentId, floorPlanId })}
      style={[styles.card, { width: width + 2 }]}
    >
      <PlanThumbnail floorPlan={floorPlan} pins={pins} width={width} height={THUMBNAIL_HEIGHT} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {levelLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {countText}
        </Text>
        {!localPath && <IconText icon="cloud-download-outline">Not on phone</IconText>}
      </View>
    </Card>
  );
}

export const FloorPlanStrip = memo(function FloorPlanStrip({ floorPlans, observations }) {
  const styles = useStyles();
  return (
    <>
      <SectionHeader title="Floor plans" count={floorPlans.length} />
      {floorPlans.length === 0 ? (
        <ItemCard
          icon="map-outline"
          tone="neutral"
          title="No floor plans"
          lines={['You can add observations without a plan.']}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {floorPlans.map((floorPlan) => (
            <FloorPlanCard
              key={floorPlan.id}
              floorPlan={floorPlan}
              observations={observations.filter(({ floorPlanId }) => floorPlanId === floorPlan.id)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  strip: { marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: { padding: 0, overflow: 'hidden' },
  texts: { padding: 10, paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
