import { useEffect, useMemo, useRef, useState } from "react";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { listRows } from "../../../../core/search/listRows.js";
import { useFirstFew } from "../../../hooks/usePainted.js";
import { colours, radius, space } from "../../../styles/theme.js";
import { Button } from "../../common/Button.js";
import { scrollingColumn } from "../../common/Page.js";
import { Heading } from "../../common/Words.js";
import { EntryRow } from "../elements/EntryRow.js";

const NONE = [];

/**
 * Entries in cards under headings, drawn as they are scrolled to. Each of the `sections` is { title, entries }, and
 * one with `foldsAt` shows that many until it is unfolded. A new `subject` folds them again and goes back to the top.
 * Other props go to each row.
 */
export function EntryList({ subject, sections, header, footer, ...rowProps }) {
  const list = useRef(null);
  const [opened, setOpened] = useState({ subject, titles: NONE });
  const unfolded = opened.subject === subject ? opened.titles : NONE;
  const rows = useMemo(() => listRows(sections, unfolded), [sections, unfolded]);
  const drawn = useFirstFew(rows, 6, subject);

  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  function foldButton({ title, total, isOpen }) {
    const label = isOpen ? "Show fewer" : `Show all ${total}`;
    const titles = isOpen ? unfolded.filter(other => other !== title) : [...unfolded, title];
    return (
      <Button
        kind="quiet"
        icon={isOpen ? "chevron-up" : "chevron-down"}
        label={label}
        spoken={`${label} in ${title}`}
        aria-expanded={isOpen}
        onPress={() => setOpened({ subject, titles })}
      />
    );
  }

  function show({ item: row }) {
    if (row.heading) return <Heading style={styles.heading}>{row.heading}</Heading>;
    return (
      <View style={[styles.inCard, row.isFirst && styles.first, row.isLast && styles.last]}>
        {!row.isFirst && <View style={styles.divider} />}
        {row.entry ? <EntryRow entry={row.entry} {...rowProps} /> : foldButton(row.fold)}
      </View>
    );
  }

  return (
    <FlatList
      {...scrollingColumn}
      ref={list}
      data={drawn}
      renderItem={show}
      initialNumToRender={14}
      windowSize={5}
      onScroll={({ nativeEvent }) => (hasScrolled.current = nativeEvent.contentOffset.y > 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[scrollingColumn.contentContainerStyle, styles.gapless]}
      ListHeaderComponent={<View style={styles.edge}>{header}</View>}
      ListFooterComponent={<View style={[styles.edge, styles.footer]}>{drawn === rows && footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  gapless: { gap: 0 },
  edge: { gap: space.m },
  footer: { marginTop: space.m },
  heading: { marginTop: space.m, marginBottom: space.s },
  inCard: { backgroundColor: colours.card, borderColor: colours.line, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, marginHorizontal: space.l, backgroundColor: colours.line },
});
