import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { buildWorkbook, correctCell } from "@quadrille/workbook";
import { createTableBlock } from "@quadrille/workbook/testing";
import { createRuntime } from "../createRuntime";
import { storeDocument } from "../testing/documentFixtures";

const WORKBOOK = buildWorkbook([
  {
    blocks: [
      createTableBlock([
        ["Item", "Qty"],
        ["Pen", "12"],
        ["Ink", "30"],
        ["Total", "42"],
      ]),
    ],
  },
]);

async function loadRuntime(services) {
  const runtime = createRuntime(services);
  await runtime.loadStores();
  return runtime;
}

async function setUpDocument() {
  const services = createFakeServices();
  const document = await storeDocument(services, { workbook: WORKBOOK });
  const { workbookRepository, documentStore } = await loadRuntime(services);
  const saveQuantity = (row, text) =>
    workbookRepository.saveCorrection(document.id, (workbook) =>
      correctCell(workbook, { sheetIndex: 0, row, column: 1 }, text),
    );
  return { services, document, documentStore, workbookRepository, saveQuantity };
}

async function readQuantitiesAfterRestart(services, documentId) {
  const { workbookRepository, documentStore, queryClient } = await loadRuntime(services);
  const document = documentStore.getState().getDocument(documentId);
  const { corrected } = await queryClient.fetchQuery(
    workbookRepository.createQueryOptions(document),
  );
  return corrected.sheets[0].rows.slice(1).map(([, { v }]) => v);
}

test("keeps corrections and their totals over a restart", async () => {
  const { services, document, saveQuantity } = await setUpDocument();
  await saveQuantity(1, "15");
  await saveQuantity(2, "35");
  expect(await readQuantitiesAfterRestart(services, document.id)).toEqual([15, 35, 50]);
});

test.each(["files", "storage"])("keeps the earlier corrections when %s is full", async (name) => {
  const { services, document, saveQuantity } = await setUpDocument();
  await saveQuantity(1, "15");

  services[name].isFull = true;
  await expect(saveQuantity(2, "35")).rejects.toThrow();
  services[name].isFull = false;

  expect(await readQuantitiesAfterRestart(services, document.id)).toEqual([15, 30, 45]);
});

test("shares the downloaded XLSX while there are no corrections", async () => {
  const { document, workbookRepository } = await setUpDocument();
  expect(await workbookRepository.prepareXlsx(document.id)).toBe(document.xlsxPath);
});

test("writes the XLSX once for each state of the corrections", async () => {
  const { services, document, workbookRepository, saveQuantity } = await setUpDocument();
  const write = jest.spyOn(services.files, "write");

  await saveQuantity(1, "15");
  await workbookRepository.prepareXlsx(document.id);
  await workbookRepository.prepareXlsx(document.id);
  await saveQuantity(2, "35");
  await workbookRepository.prepareXlsx(document.id);

  expect(write.mock.calls.map(([path]) => path.split(".").at(-1))).toEqual([
    "json",
    "xlsx",
    "json",
    "xlsx",
  ]);
});

test("leaves no file of a corrected document that is deleted", async () => {
  const { services, document, documentStore, workbookRepository, saveQuantity } =
    await setUpDocument();
  await saveQuantity(1, "15");
  await workbookRepository.prepareXlsx(document.id);
  await saveQuantity(2, "35");

  await documentStore.getState().removeDocuments([document.id]);

  expect(await services.files.list("workbooks")).toEqual([]);
});

test("does not attach a correction to a workbook that Reconvert has replaced meanwhile", async () => {
  const { document, documentStore, workbookRepository } = await setUpDocument();
  const { updateDocument, getDocument } = documentStore.getState();

  const saving = workbookRepository.saveCorrection(document.id, (workbook) => {
    updateDocument(document.id, { previewPath: "workbooks/reconverted.json" });
    return workbook;
  });

  await expect(saving).rejects.toThrow("reconverted");
  expect(getDocument(document.id).correctionsPath).toBeNull();
});
