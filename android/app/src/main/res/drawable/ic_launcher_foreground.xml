<!-- The mark's sun and lines, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="22"
        android:translateY="19">
        <path
            android:fillColor="#FBBF24"
            android:pathData="M19,31a13,13 0,0 1,26 0z" />
        <path
            android:pathData="M13,37h38M19,44h26M26,51h12"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
