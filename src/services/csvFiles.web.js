let latestUrl = null;

export async function shareCsv(name, text) {
  deleteCsvFiles();
  latestUrl = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: latestUrl, download: name }).click();
}

/** Downloads are out of a page's reach. This drops the copy that the page holds. */
export function deleteCsvFiles() {
  if (latestUrl) URL.revokeObjectURL(latestUrl);
  latestUrl = null;
}
