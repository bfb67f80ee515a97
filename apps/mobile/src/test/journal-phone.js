// Stand-ins for the native side of the lock and file adapters, following each
// library's source. Import this before the app.
export const mockPhone = {};

beforeEach(() => {
  Object.assign(mockPhone, {
    /** Whether the user passes the next prompts, or cancels them. */
    passesPrompt: false,
    securityLevel: 3,
    keychain: new Map(),
    files: new Map(),
    pickedFile: null,
    /** Null if the user cancels the folder picker. */
    pickedFolder: "file:///chosen",
  });
});

export function choosesFile(name, text) {
  const uri = "content://documents/document/7";
  mockPhone.files.set(uri, text);
  mockPhone.pickedFile = { name, uri };
}

/** The files outside the app's own documents, by address. */
export const filesGivenOut = () =>
  new Map(
    [...mockPhone.files].filter(([uri]) => !uri.startsWith("file:///document/"))
  );

const resolving = () => jest.fn(() => Promise.resolve());

export const mockCalls = {
  getEnrolledLevelAsync: jest.fn(async () => mockPhone.securityLevel),
  authenticateAsync: jest.fn(async () =>
    mockPhone.passesPrompt
      ? { success: true }
      : { success: false, error: "user_cancel" }
  ),
  getItemAsync: jest.fn(async (key) => mockPhone.keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) =>
    mockPhone.keychain.set(key, value)
  ),
  deleteItemAsync: jest.fn(async (key) => mockPhone.keychain.delete(key)),
  allowScreenCaptureAsync: resolving(),
  preventScreenCaptureAsync: resolving(),
  enableAppSwitcherProtectionAsync: resolving(),
  disableAppSwitcherProtectionAsync: resolving(),
  shareAsync: resolving(),
  writeFile: jest.fn((uri, text) => mockPhone.files.set(uri, text)),
};

jest.mock("expo-local-authentication", () => ({
  ...mockCalls,
  SecurityLevel: { NONE: 0 },
}));
jest.mock("expo-secure-store", () => mockCalls);
jest.mock("expo-screen-capture", () => mockCalls);
jest.mock("expo-sharing", () => mockCalls);

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: ({ copyToCacheDirectory = true } = {}) => {
    const { files, pickedFile } = mockPhone;
    if (!pickedFile) {
      return Promise.resolve({ canceled: true, assets: null });
    }
    // iOS always hands over a copy.
    const uncopied = require("react-native").Platform.select({
      ios: `file:///tmp/app-Inbox/${pickedFile.name}`,
      android: pickedFile.uri,
    });
    const uri = copyToCacheDirectory
      ? "file:///cache/DocumentPicker/copy"
      : uncopied;
    files.set(uri, files.get(pickedFile.uri));
    return Promise.resolve({
      canceled: false,
      assets: [{ ...pickedFile, uri }],
    });
  },
}));

jest.mock("expo-file-system", () => {
  const { Platform } = require("react-native");
  const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");
  const inside = (uri) =>
    [...mockPhone.files.keys()].filter((file) => file.startsWith(`${uri}/`));

  const File = jest.fn((...parts) => {
    const uri = uriOf(parts);
    return {
      uri,
      name: uri.split("/").at(-1),
      size: mockPhone.files.get(uri)?.length ?? 0,
      text: async () => mockPhone.files.get(uri),
      write: (text) => mockCalls.writeFile(uri, text),
      delete: () => mockPhone.files.delete(uri),
    };
  });

  const Directory = jest.fn((...parts) => {
    const uri = uriOf(parts);
    return {
      uri,
      exists: inside(uri).length > 0,
      create: jest.fn(),
      list: () => inside(uri).map((file) => new File(file)),
      delete: () => inside(uri).map((file) => mockPhone.files.delete(file)),
      createFile(name) {
        const file = new File(uri, name);
        if (mockPhone.files.has(file.uri)) {
          throw new Error("The file already exists");
        }
        mockPhone.files.set(file.uri, "");
        return file;
      },
    };
  });
  Directory.pickDirectoryAsync = () => {
    const code = Platform.select({
      ios: "ERR_FILE_PICKING_CANCELLED",
      android: "ERR_PICKER_CANCELLED",
    });
    return mockPhone.pickedFolder
      ? Promise.resolve(new Directory(mockPhone.pickedFolder))
      : Promise.reject(Object.assign(new Error("Cancelled"), { code }));
  };

  return {
    Paths: { cache: "file:///cache", document: "file:///document" },
    Directory,
    File,
  };
});
