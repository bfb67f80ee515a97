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
  });
});

export function choosesFile(name, text) {
  const uri = "content://documents/document/7";
  mockPhone.files.set(uri, text);
  mockPhone.pickedFile = { name, uri };
}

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
  allowScreenCaptureAsync: resolving(),
  preventScreenCaptureAsync: resolving(),
  enableAppSwitcherProtectionAsync: resolving(),
  disableAppSwitcherProtectionAsync: resolving(),
  shareAsync: resolving(),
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
    const uri = copyToCacheDirectory
      ? "file:///cache/DocumentPicker/copy"
      : pickedFile.uri;
    files.set(uri, files.get(pickedFile.uri));
    return Promise.resolve({
      canceled: false,
      assets: [{ ...pickedFile, uri }],
    });
  },
}));

jest.mock("expo-file-system", () => {
  const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");
  const inside = (uri) =>
    [...mockPhone.files.keys()].filter((file) => file.startsWith(`${uri}/`));
  return {
    Paths: { cache: "file:///cache", document: "file:///document" },
    Directory: jest.fn((...parts) => {
      const uri = uriOf(parts);
      return {
        uri,
        exists: inside(uri).length > 0,
        create: jest.fn(),
        delete: () => inside(uri).map((file) => mockPhone.files.delete(file)),
      };
    }),
    File: jest.fn((...parts) => {
      const uri = uriOf(parts);
      return {
        uri,
        size: mockPhone.files.get(uri)?.length ?? 0,
        text: async () => mockPhone.files.get(uri),
        write: (text) => mockPhone.files.set(uri, text),
      };
    }),
  };
});
