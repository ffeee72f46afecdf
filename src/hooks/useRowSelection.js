import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPLIT_VIEW_MIN_WIDTH } from '../config/metrics';

/** Opens a row in the side pane when the window is wide, else on `detailRouteName`. */
export default function useRowSelection(detailRouteName) {
  const navigation = useNavigation();
  const isWide = useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH;
  const [isFormOpen, setIsFormOpen] = useState(false);
  // Removing the pane would discard the text in a form that it has opened.
  const isSplitView = isWide || isFormOpen;
  const [selectedRow, setSelectedRow] = useState(null);

  const openRow = useCallback(
    row =>
      isSplitView
        ? setSelectedRow(row)
        : navigation.navigate(detailRouteName, { row }),
    [isSplitView, navigation, detailRouteName],
  );

  // When the window narrows, the open detail moves from the pane to its own screen.
  useFocusEffect(
    useCallback(() => {
      if (selectedRow && !isSplitView) {
        setSelectedRow(null);
        openRow(selectedRow);
      }
    }, [selectedRow, isSplitView, openRow]),
  );

  return { isSplitView, selectedRow, openRow, setIsFormOpen };
}
