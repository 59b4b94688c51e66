import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { NameSheet } from "@/components/NameSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { type Bookmark, bookmarkNameSchema } from "@/core/reader/reader-data";
import { useServices } from "@/services/services-context";
import { selectReaderData } from "@/stores/reader-data-slice";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { OutlineList } from "./OutlineList";

interface BookmarkSheetProps {
  session: ReaderSession;
  isOpen: boolean;
  onClose(): void;
}

export function BookmarkSheet({ session: { score, position }, isOpen, onClose }: BookmarkSheetProps): ReactElement {
  const { random } = useServices();
  const { showPage, saveBookmark, deleteBookmark } = useStores().reader.getState();
  const bookmarks = useReaderStore((state) => selectReaderData(state, score.id).bookmarks);
  const outline = useReaderStore((state) => state.outlinesByScoreId.get(score.id)) ?? [];
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);
  const [deletedBookmark, setDeletedBookmark] = useState<Bookmark | null>(null);
  const sortedBookmarks = [...bookmarks].sort((first, second) => first.page - second.page);

  function selectPage(page: number): void {
    showPage(page);
    onClose();
  }

  function startNewBookmark(): void {
    setEditedBookmark({ id: random.createId(), name: `Bookmark ${bookmarks.length + 1}`, page: position.page });
  }

  async function submitName(name: string): Promise<void> {
    if (editedBookmark && (await saveBookmark(score.id, { ...editedBookmark, name }))) setEditedBookmark(null);
  }

  function confirmDeletion(): void {
    if (deletedBookmark) void deleteBookmark(score.id, deletedBookmark.id);
    setDeletedBookmark(null);
  }

  return (
    <>
      <Sheet isOpen={isOpen && editedBookmark === null} title="Bookmarks" onClose={onClose}>
        {bookmarks.length === 0 ? (
          <Text color="foregroundMedium">Bookmark a repeat, a coda or a hard passage to jump straight to it.</Text>
        ) : (
          <RowGroup>
            {sortedBookmarks.map((bookmark) => (
              <View key={bookmark.id} style={styles.bookmark}>
                <Row
                  title={bookmark.name}
                  description={`Page ${bookmark.page}`}
                  trailing={null}
                  style={styles.row}
                  onPress={() => selectPage(bookmark.page)}
                />
                <IconButton
                  icon={Pencil}
                  label={`Rename ${bookmark.name}`}
                  onPress={() => setEditedBookmark(bookmark)}
                />
                <IconButton
                  icon={Trash2}
                  label={`Delete ${bookmark.name}`}
                  onPress={() => setDeletedBookmark(bookmark)}
                />
              </View>
            ))}
          </RowGroup>
        )}
        <Button label={`Bookmark page ${position.page}`} icon={BookmarkPlus} onPress={startNewBookmark} />
        {outline.length > 0 && <OutlineList outline={outline} onSelectPage={selectPage} />}
      </Sheet>
      <NameSheet
        isOpen={editedBookmark !== null}
        title={`Bookmark on page ${editedBookmark?.page}`}
        initialName={editedBookmark?.name}
        submitLabel="Save bookmark"
        schema={bookmarkNameSchema}
        onSubmit={submitName}
        onClose={() => setEditedBookmark(null)}
      />
      <ConfirmDialog
        isOpen={deletedBookmark !== null}
        title="Delete this bookmark?"
        message={`“${deletedBookmark?.name}” will be removed. The page stays as it is.`}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setDeletedBookmark(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bookmark: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xxs },
  row: { flex: 1, paddingRight: 0 },
});
