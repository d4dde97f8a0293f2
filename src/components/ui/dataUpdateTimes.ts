import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

/** Sets the times, in epoch milliseconds, at which the enclosing `Screen`'s data was fetched. */
export const DataUpdateTimesContext = createContext<Dispatch<SetStateAction<number[]>> | null>(
  null,
);

/** Lets the screen's offline banner state the age of the data. Zero reports nothing. */
export function useReportUpdateTime(updatedAt: number): void {
  const setUpdateTimes = use(DataUpdateTimesContext);

  useEffect(() => {
    if (updatedAt === 0) return;
    setUpdateTimes?.((times) => [...times, updatedAt]);
    return () =>
      setUpdateTimes?.((times) =>
        times.filter((_time, index) => index !== times.indexOf(updatedAt)),
      );
  }, [setUpdateTimes, updatedAt]);
}
