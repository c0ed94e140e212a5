<!-- The mark's sun and lines, in white for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group
        android:translateX="-9"
        android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19,31a13,13 0,0 1,26 0z" />
        <path
            android:pathData="M13,37h38M19,44h26M26,51h12"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
