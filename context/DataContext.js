import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { createDataStore } from "../storage/dataStore";
import { useServices } from "./ServicesContext";

const DataContext = createContext(null);

export function DataProvider({ children }) {
  const { storage } = useServices();
  const [dataStore] = useState(() => createDataStore(storage));

  useEffect(() => {
    dataStore.load();
  }, [dataStore]);

  return <DataContext value={dataStore}>{children}</DataContext>;
}

export function useDataStore() {
  return useContext(DataContext);
}

export function useDataStatus() {
  return useStore(useDataStore().state, ({ status }) => status);
}

export function useReadFailures() {
  return useStore(useDataStore().state, ({ failures }) => failures);
}

export function useCheckInDrafts() {
  return useStore(useDataStore().draftState, ({ drafts }) => drafts);
}

export function useCollection(collectionName) {
  return useStore(useDataStore().state, ({ data }) => data[collectionName]);
}
