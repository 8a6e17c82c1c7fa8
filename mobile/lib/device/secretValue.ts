import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secretValue = { getItemAsync, setItemAsync, deleteItemAsync };
