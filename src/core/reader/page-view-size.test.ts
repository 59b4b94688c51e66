import { getPageViewSize } from "./page-view-size";
import { A4_ASPECT_RATIO } from "./pdf-document";

test.each([
  ["a phone", A4_ASPECT_RATIO, { width: 390, height: 844 }, 3, { width: 482, height: 682 }],
  ["a phone in landscape", A4_ASPECT_RATIO, { width: 844, height: 390 }, 3, { width: 482, height: 682 }],
  ["a phone, for a landscape page", 2, { width: 390, height: 844 }, 3, { width: 682, height: 341 }],
  ["a low-resolution phone", A4_ASPECT_RATIO, { width: 320, height: 568 }, 1.5, { width: 640, height: 905 }],
  ["a tablet", A4_ASPECT_RATIO, { width: 834, height: 1194 }, 2, { width: 896, height: 1267 }],
])(
  "a page view on %s is as large as its limits allow",
  (_description, aspectRatio, screen, pixelRatio, expectedSize) => {
    expect(getPageViewSize(aspectRatio, screen, pixelRatio)).toEqual(expectedSize);
  },
);
