import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../config';
import { EdgedScrollView } from './EdgedScrollView';
import { IconButton } from './IconButton';
import { useTheme } from './theme';
import { Title } from './Title';
import { LimitedFontScale } from './Typography';

/** True for the detail pane of the tablet layout, which has no back button. */
export const IsDetailPaneContext = createContext(false);

interface PageProps {
  title?: string;
  /** `IconButton`s at the end of the header. */
  headerActions?: ReactNode;
  /** The main actions, fixed at the bottom. */
  footer?: ReactNode;
  /** Scrolls `children`. Leave it off for a page that holds its own list. */
  isScrollable?: boolean;
  /** Lets a picture or a map exceed the column that centres a page on a tablet. */
  isFullWidth?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The main actions under a page's content, for a section that brings its own. */
export function PageFooter({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.column, styles.footer]}>
      <LimitedFontScale>{children}</LimitedFontScale>
    </View>
  );
}

/** The frame of every screen. The app shell handles the top inset and the keyboard. */
export function Page({
  title,
  headerActions,
  footer,
  isScrollable,
  isFullWidth,
  scrollViewRef,
  children,
}: PageProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isDetailPane = useContext(IsDetailPaneContext);
  const hasBackButton = !isInTab && !isDetailPane && navigation.canGoBack();
  const columnStyle = !isFullWidth && styles.column;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: theme.background, paddingBottom: isInTab ? 0 : insets.bottom },
      ]}
    >
      <View
        style={[
          columnStyle,
          styles.header,
          hasBackButton && styles.headerWithBackButton,
          Boolean(headerActions) && styles.headerWithActions,
        ]}
      >
        {hasBackButton && (
          <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <View style={styles.fill}>{title ? <Title text={title} /> : null}</View>
        <LimitedFontScale>{headerActions}</LimitedFontScale>
      </View>
      {isScrollable ? (
        <EdgedScrollView
          ref={scrollViewRef}
          isEdgeHidden={!footer}
          contentContainerStyle={[columnStyle, styles.scrollContent]}
        >
          {children}
        </EdgedScrollView>
      ) : (
        <View style={[columnStyle, styles.fill]}>{children}</View>
      )}
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.pageWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gutter,
  },
  headerWithBackButton: { paddingLeft: SPACING.sm },
  headerWithActions: { paddingRight: SPACING.sm },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
