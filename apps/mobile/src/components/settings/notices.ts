export const INDEPENDENCE_NOTICE =
  "This app is independent. It is not affiliated with or endorsed by any Bahá’í institution.";
