<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Scaled to the 66 dp circle that every launcher mask shows. -->
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="24.9"
        android:translateY="25.2">
        <path
            android:pathData="M19,50 L40,25 L39,70 L75,66 L77,27 L40,25"
            android:strokeColor="#6299E0"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8" />
        <path
            android:fillColor="#6299E0"
            android:pathData="M36,25 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 Z" />
        <path
            android:fillColor="#6299E0"
            android:pathData="M71,66 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 Z" />
        <path
            android:pathData="M19,50 L39,70 L77,27"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M11,50 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M30.5,70 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 Z" />
        <path
            android:fillColor="#7DF0C0"
            android:pathData="M67.5,27 a9.5,9.5 0 1,0 19,0 a9.5,9.5 0 1,0 -19,0 Z" />
    </group>
</vector>
