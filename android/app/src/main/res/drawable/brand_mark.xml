<!-- The paths of src/components/ui/BrandMark.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="44dp"
    android:height="44dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#2463EB"
        android:pathData="M15,0h34a15,15 0,0 1,15 15v34a15,15 0,0 1,-15 15h-34a15,15 0,0 1,-15 -15v-34a15,15 0,0 1,15 -15z" />
    <path
        android:fillColor="#FBBF24"
        android:pathData="M19,31a13,13 0,0 1,26 0z" />
    <path
        android:pathData="M13,37h38M19,44h26M26,51h12"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
</vector>
