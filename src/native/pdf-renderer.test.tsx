import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform, StyleSheet } from "react-native";

import { createNativePdfRenderer } from "./pdf-renderer";

/** Like the library, it loses a `setPage` before the load, and loads again on its `page` prop after each render. */
const mockLibrary = { props: null, renderCount: 0, isLoaded: false, shownPage: null, requestedPages: [] };

jest.mock("react-native-pdf", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const recordRender = (props) =>
    Object.assign(mockLibrary, { props, renderCount: mockLibrary.renderCount + 1, isLoaded: false });
  const setPage = (page) => {
    mockLibrary.requestedPages.push(page);
    if (mockLibrary.isLoaded) mockLibrary.shownPage = page;
  };
  return function MockPdf({ ref, ...props }) {
    recordRender(props);
    useImperativeHandle(ref, () => ({ setPage }));
    return null;
  };
});
jest.mock("react-native-view-shot", () => ({ captureRef: async (_view, { format }) => `file:///capture.${format}` }));

const { PageView } = createNativePdfRenderer();

function createView(props = {}) {
  const defaults = { fileUri: "file:///a.pdf", page: 1, pageCount: 9, width: 400, height: 560 };
  return <PageView {...defaults} onLoad={() => {}} onError={() => {}} {...props} />;
}

function completeLoad(tableContents?) {
  Object.assign(mockLibrary, { isLoaded: true, shownPage: mockLibrary.props.page });
  act(() => mockLibrary.props.onLoadComplete(9, "/a.pdf", { width: 600, height: 800 }, tableContents));
}

function reportPage(page) {
  mockLibrary.shownPage = page;
  act(() => mockLibrary.props.onPageChanged(page, 9));
}

beforeEach(() => Object.assign(mockLibrary, { renderCount: 0, requestedPages: [] }));

test("a page change sends a command and changes no prop", () => {
  render(createView());
  completeLoad();
  screen.rerender(createView({ page: 4 }));
  expect(mockLibrary).toMatchObject({ shownPage: 4, renderCount: 1 });
});

test("of the pages requested before the load, only the latest is sent, after it", () => {
  render(createView());
  screen.rerender(createView({ page: 2 }));
  screen.rerender(createView({ page: 3 }));
  completeLoad();
  expect(mockLibrary).toMatchObject({ shownPage: 3, requestedPages: [3] });
});

test("a repeated load returns to the requested page", () => {
  render(createView());
  completeLoad();
  screen.rerender(createView({ page: 4 }));
  completeLoad();
  expect(mockLibrary.shownPage).toBe(4);
});

test("a report of another page is corrected", () => {
  render(createView({ page: 4 }));
  completeLoad();
  reportPage(1);
  expect(mockLibrary.shownPage).toBe(4);
});

test("each new page changes the wrapper's width by one point on iOS only", () => {
  render(createView());
  completeLoad();
  const widths = [1, 1, 2].map((page) => {
    screen.rerender(createView({ page }));
    reportPage(page);
    return StyleSheet.flatten(screen.toJSON().props.style).width;
  });
  expect(widths).toEqual(Platform.OS === "ios" ? [401, 401, 400] : [400, 400, 400]);
});

test.each([
  [9, 400],
  [1, 0],
])("a file of %d pages has a spacing of %d on Android and none on iOS", (pageCount, androidSpacing) => {
  render(createView({ pageCount }));
  const expectedProps = {
    ios: { singlePage: true, spacing: 0 },
    android: { enablePaging: true, spacing: androidSpacing },
  };
  expect(mockLibrary.props).toMatchObject(expectedProps[Platform.OS]);
});

test("the load result reaches the latest callback", () => {
  const onLoad = jest.fn();
  render(createView());
  screen.rerender(createView({ onLoad }));
  completeLoad([{ title: "Coda", pageIdx: "8", children: [] }]);
  expect(onLoad).toHaveBeenCalledWith({
    pageCount: 9,
    aspectRatio: 0.75,
    outline: [{ title: "Coda", page: 9, depth: 0 }],
  });
});

test("an error reaches the callback", () => {
  const onError = jest.fn();
  render(createView({ onError }));
  mockLibrary.props.onError(new Error("Password required or incorrect password."));
  expect(onError).toHaveBeenCalledTimes(1);
});

test("a capture is a JPEG", async () => {
  const ref = createRef();
  render(createView({ ref }));
  expect(await ref.current.captureImage()).toBe("file:///capture.jpg");
});
