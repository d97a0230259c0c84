/** Makes the next screen that shows a date crash, until the page is loaded again. */
export const breakDates = (page, message = 'Broken') =>
  page.evaluate((text) => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new RangeError(text);
      },
    });
  }, message);
