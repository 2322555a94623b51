import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../shared/config';
import { IconButton, SectionLabel } from '../../../shared/ui';
import { LiveVideo } from './LiveVideo';

const ASPECT_RATIO = 16 / 9;

interface LiveVideoSectionProps {
  url: string;
  location: string;
  /** The stream shows the present, not a past alarm, so it then waits for a tap. */
  isPast: boolean;
}

export function LiveVideoSection({ url, location, isPast }: LiveVideoSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  return (
    <>
      <SectionLabel label={t('building.video.title')} />
      <View style={styles.container} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <LiveVideo
          url={url}
          autoplay={isPast ? 'never' : 'unmetered'}
          style={{ minHeight: width / ASPECT_RATIO, borderRadius: SIZES.radius }}
          controls={
            <IconButton
              icon="expand"
              iconSize={22}
              label={t('building.video.fullScreen')}
              onPress={() => navigation.navigate('LiveVideo', { url, location })}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.gutter },
});
