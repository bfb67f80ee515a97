let frame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own page here, so the HTML gets a frame. */
export async function printHtml(html: string): Promise<void> {
  // Some browsers return from print() at once, so a frame stays until the next.
  frame?.remove();
  const sheet = document.createElement("iframe");
  frame = sheet;
  sheet.title = "Page to print";
  sheet.inert = true;
  sheet.style.cssText = "position:fixed;width:0;height:0;border:0";
  sheet.srcdoc = html;
  await new Promise((loaded) => {
    sheet.addEventListener("load", loaded, { once: true });
    document.body.append(sheet);
  });
  sheet.contentWindow?.print();
}
