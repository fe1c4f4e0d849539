import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useToday } from '../../hooks/useToday';
import {
  countDaysInARow,
  countTotalStars,
  listEarnedStickers,
} from '../../progress/rewards';
import type { Progress } from '../../types/records';
import { StatTiles } from '../common/StatTiles';

interface RewardStatsProps {
  progress: Progress;
}

export function RewardStats({ progress }: RewardStatsProps) {
  const { translate } = useDisplay();
  const navigation = useAppNavigation();
  const starCount = countTotalStars(progress);
  const dayCount = countDaysInARow(progress, useToday());
  const stickerCount = listEarnedStickers(starCount).length;
  return (
    <StatTiles
      stats={[
        {
          value: starCount,
          label: translate('rewards.stars', { count: starCount }),
          icon: 'star',
          color: 'yellow',
        },
        {
          value: dayCount,
          label: translate('rewards.daysInARow', { count: dayCount }),
          icon: 'calendar-check',
          color: 'mint',
        },
        {
          value: stickerCount,
          label: translate('rewards.stickers', { count: stickerCount }),
          icon: 'sticker-emoji',
          color: 'lilac',
          onPress: () => navigation.navigate('Stickers'),
        },
      ]}
    />
  );
}
