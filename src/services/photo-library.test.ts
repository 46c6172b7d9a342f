import { photoLibrary } from "@/services/photo-library";

const mockLaunchPicker = jest.fn<Promise<object>, []>();
const mockGetPermission = jest.fn<Promise<object>, []>();
const mockImage = {
  width: 4000,
  height: 3000,
  release: jest.fn(),
  saveAsync: jest.fn(() => Promise.resolve({ uri: "file:///encoded" })),
};
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
  renderAsync: () => Promise.resolve(mockImage),
};

jest.mock("expo-image-picker", () => ({
  PermissionStatus: { DENIED: "denied" },
  launchImageLibraryAsync: () => mockLaunchPicker(),
  getMediaLibraryPermissionsAsync: () => mockGetPermission(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { PNG: "png", JPEG: "jpeg" },
  ImageManipulator: { manipulate: () => mockContext },
}));

it.each([
  ["image/png", "png"],
  ["image/heic", "jpg"],
])("encodes a picked %s as %s", async (mimeType, extension) => {
  mockLaunchPicker.mockResolvedValue({ assets: [{ uri: "file:///picked", mimeType }] });
  expect(await photoLibrary.pickPhoto()).toEqual({
    status: "picked",
    photo: { uri: "file:///picked", extension },
  });
});

it("reports a canceled picker", async () => {
  mockLaunchPicker.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoLibrary.pickPhoto()).toEqual({ status: "canceled" });
});

it("reports denial when the picker rejects and the permission is denied", async () => {
  mockLaunchPicker.mockRejectedValue(new Error("picker failed"));
  mockGetPermission.mockResolvedValue({ status: "denied" });
  expect(await photoLibrary.pickPhoto()).toEqual({ status: "denied" });
});

it("rethrows any other failure of the picker", async () => {
  mockLaunchPicker.mockRejectedValue(new Error("picker failed"));
  mockGetPermission.mockResolvedValue({ status: "undetermined" });
  await expect(photoLibrary.pickPhoto()).rejects.toThrow("picker failed");
});

it("resizes from the size of the decoded image", async () => {
  await photoLibrary.encodePhoto(
    { uri: "file:///picked", extension: "jpg" },
    ({ width, height }) => ({ width: width / 2, height: height / 2 }),
  );
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 2000, height: 1500 });
});
