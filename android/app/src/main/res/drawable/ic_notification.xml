<!-- The tool of assets/app-mark.svg. Android draws only the alpha channel of this icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.62"
        android:scaleY="0.62"
        android:translateX="-2.5"
        android:translateY="-2.3">
        <path
            android:pathData="M19,30 L38,10"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M10,32 h4 a5,5 0 0 1 10,0 h8 a3,3 0 0 1 0,6 h-22 a3,3 0 0 1 0,-6 z" />
    </group>
</vector>
