import { insertElementMarkupAccordingToOrderOfSiblings as insertElement } from "write-excel-file/utility";

const STYLES_PATH = "xl/styles.xml";
const ELEMENTS = [
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
  '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
];

/**
 * A write-excel-file feature that adds the named style "Normal". Column widths are measured in its
 * font, and openpyxl, and so pandas, warns about a file without it.
 */
export const normalStyleFeature = {
  files: {
    transform: {
      [STYLES_PATH]: {
        transform: (stylesXml) =>
          ELEMENTS.reduce(
            (xml, element) => insertElement(xml, STYLES_PATH, "styleSheet", element),
            stylesXml,
          ),
      },
    },
  },
};
