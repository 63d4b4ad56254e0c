import { Directory, File, Paths } from "expo-file-system";

import { files } from "./files";

function createCachedFile(directoryName, fileName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create();
  return file;
}

test("a file that another module made is moved under its new name", async () => {
  const { uri } = createCachedFile("Print", "1f3a.pdf");

  const movedFile = new File(await files.moveToTemporaryFile(uri, "statement.pdf"));

  expect(movedFile.name).toBe("statement.pdf");
  expect(movedFile.exists).toBe(true);
});

test("the image picker's copy of a photo is deleted with the temporary files", async () => {
  const photo = createCachedFile("ImagePicker", "1f3a.jpg");

  await files.deleteTemporaryFiles();

  expect(photo.exists).toBe(false);
});
