import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import GlyphButton from '../common/GlyphButton';
import Typography from '../common/Typography';

// A longer title, such as two addresses, is set smaller so that its end stays visible.
const MAX_SHORT_TITLE_LENGTH = 40;

export default function TopBar({ title, hasBackButton = true, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLong = title.length > MAX_SHORT_TITLE_LENGTH;
  const isSingleWord = !title.includes(' ');
  return (
    <View style={styles.bar}>
      {hasBackButton && (
        <GlyphButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Typography
        role="heading"
        variant={isLong ? 'subtitle' : 'title'}
        // A single word shrinks to fit instead of breaking across lines.
        numberOfLines={isSingleWord ? 1 : 4}
        adjustsFontSizeToFit={isSingleWord}
        minimumFontScale={0.7}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: 8,
  },
  title: { flex: 1, padding: 8 },
});
